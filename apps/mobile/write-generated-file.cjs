const fs = require('node:fs');
const path = require('node:path');

/** Leaves an unchanged file alone, so that Metro does not reload. The rename is atomic for parallel builds. */
function writeGeneratedFile(outputPath, content) {
  if (fs.existsSync(outputPath) && fs.readFileSync(outputPath, 'utf8') === content) return;
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  const temporaryPath = `${outputPath}.${process.pid}`;
  fs.writeFileSync(temporaryPath, content);
  fs.renameSync(temporaryPath, outputPath);
}

module.exports = { writeGeneratedFile };
