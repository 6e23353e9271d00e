/** Runs in the browser. It shows the print button, and marks the chip of the song that is being read. */
export const SHARE_SCRIPT = `
const printButton = document.querySelector('.print');
printButton.hidden = false;
printButton.addEventListener('click', () => print());

const chipBar = document.querySelector('.chips');
const articles = [...document.querySelectorAll('article')];
const READING_LINE_Y = 120;

function selectCurrentChip() {
  const article = articles.findLast((song) => song.getBoundingClientRect().top < READING_LINE_Y) ?? articles[0];
  const chip = chipBar.querySelector('[href="#' + article.id + '"]');
  if (chip.hasAttribute('aria-current')) return;
  chipBar.querySelector('[aria-current]')?.removeAttribute('aria-current');
  chip.setAttribute('aria-current', 'true');
  chipBar.scrollTo(
    chip.offsetLeft - (chipBar.clientWidth - chip.offsetWidth) / 2,
    chip.offsetTop - chipBar.clientHeight / 2,
  );
}

if (chipBar) {
  addEventListener('scroll', selectCurrentChip);
  selectCurrentChip();
}
`;
