/**
 * On a phone, a screen keeps its layout while another covers it. In a browser the stack sets `display: none`, so
 * a covered list measures its rows as empty and mounts more of them. A phone also detaches an inactive
 * tab, which a browser only puts behind the active one, and a transparent pane would stay in the tab order.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `
    [inert][style*="display: none"] { display: flex !important; visibility: hidden }
    [style*="z-index: -1"] > [inert], [data-testid="covered-pane"] { visibility: hidden }`;
  document.head.append(style);
}
