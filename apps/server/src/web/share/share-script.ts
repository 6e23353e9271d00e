/** Runs in the browser. It shows the print button, and marks the chip of the song that is being read. */
export const SHARE_SCRIPT = `
const printButton = document.querySelector('.print');
printButton.hidden = false;
printButton.addEventListener('click', () => print());

const chipBar = document.querySelector('.chips');
const observer = new IntersectionObserver((entries) => {
  const entry = entries.findLast(({ isIntersecting }) => isIntersecting);
  if (entry) selectChip(chipBar.querySelector('[href="#' + entry.target.id + '"]'));
}, { rootMargin: '-25% 0px -74% 0px' });

function selectChip(chip) {
  chipBar.querySelector('[aria-current]')?.removeAttribute('aria-current');
  chip.setAttribute('aria-current', 'true');
  chipBar.scrollLeft = chip.offsetLeft - (chipBar.clientWidth - chip.offsetWidth) / 2;
}

for (const article of document.querySelectorAll('article')) observer.observe(article);
`;
