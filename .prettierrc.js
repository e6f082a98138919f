module.exports = {
  arrowParens: 'avoid',
  bracketSameLine: true,
  bracketSpacing: false,
  singleQuote: true,
  trailingComma: 'all',
  plugins: ['@trivago/prettier-plugin-sort-imports'],
  importOrder: ['^@(api|app|domain|i18n|lib|store)(/.*)?$', '^[./]'],
  importOrderSeparation: true,
  importOrderSortSpecifiers: true,
};
