/**
 * On a phone, a screen keeps its layout while another covers it. In a browser the stack sets `display: none`, so
 * a covered list measures its rows as empty and mounts more of them. A transparent pane would keep its
 * controls in the tab order.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `
    [inert][style*="display: none"] { display: flex !important; visibility: hidden }
    [data-testid="covered-pane"] { visibility: hidden }`;
  document.head.append(style);
}
