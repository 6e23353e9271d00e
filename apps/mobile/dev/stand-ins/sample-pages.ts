const PAGE_STYLE = `
  body { margin: 0; padding: 20px; font: 16px/1.4 system-ui, sans-serif; color: #222; background: #fff; }
  h1 { margin: 0; font-size: 24px; }
  p, small { color: #595959; }
  a { display: block; margin-top: 20px; font-size: 18px; color: #1a4fb4; text-decoration: none; }
  pre { font-size: 14px; line-height: 1.5; }
  b { color: #b5400c; }`;

const SAMPLE_PAGES = [
  {
    url: 'https://chords.example/the-lanterns/last-train',
    title: 'Last Train chords by The Lanterns',
    body: `<h1>Last Train</h1><p>The Lanterns</p><p>Key: D</p><p>Capo: 2</p>
<pre>[Verse 1]
<b>C</b>               <b>G/B</b>
Platform two is empty now
    <b>Am7</b>                <b>F</b>
The kiosk's pulled its blind

[Chorus]
<b>F</b>           <b>G</b>       <b>C</b>
Last train, take it easy
        <b>F</b>        <b>G</b>       <b>C</b>
There's no one I need to beat</pre>`,
  },
  {
    url: 'https://cifras.example/trio-mare/vento-sul',
    title: 'Vento Sul | Cifras de exemplo',
    body: `<script type="application/ld+json">
{ "@type": "MusicComposition", "name": "Vento Sul", "byArtist": { "name": "Trio Maré" } }
</script><h1>Vento Sul</h1><p>Trio Maré</p><p>Tom: D</p>
<pre>[Intro] <b>D7M</b>  <b>Bm7</b>  <b>Em7(9)</b>  <b>A7(13)</b>

  <b>D7M</b>                   <b>Bm7</b>
O vento sul chegou mais cedo
  <b>Em7(9)</b>      <b>A7</b>    <b>D7M</b>
Virou a folha do jornal</pre>`,
  },
  {
    url: 'https://news.example/harbor-festival',
    title: 'Harbor Festival announces its line-up',
    body: '<h1>Harbor Festival announces its line-up</h1><p>Twelve bands will play on two stages by the water.</p>',
  },
];

const INDEX_PAGE = {
  title: 'Sample pages',
  body: `<h1>Sample pages</h1><p>The preview loads no real site. On a phone, your search or link opens here.</p>
${SAMPLE_PAGES.map(({ url, title }) => `<a href="${url}">${title}</a><small>${url}</small>`).join('')}
<a href="market://details?id=example">Get our app</a><small>A link to another app, which is blocked</small>`,
};

/** Returns the markup of the sample page at `url`, or the list of samples for any other address. */
export function getSamplePageHtml(url: string): string {
  const { title, body } = SAMPLE_PAGES.find((page) => page.url === url) ?? INDEX_PAGE;
  return `<!doctype html><html lang="en"><title>${title}</title><style>${PAGE_STYLE}</style>${body}</html>`;
}
