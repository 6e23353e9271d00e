// ESLint's and knip's cycle checks both ignore type imports.
export default {
  forbidden: [{ name: 'no-circular', severity: 'error', from: {}, to: { circular: true } }],
  options: { tsPreCompilationDeps: true, exclude: ['node_modules', '/dist/'] },
};
