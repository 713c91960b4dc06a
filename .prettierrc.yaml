printWidth: 100
plugins:
  - "@trivago/prettier-plugin-sort-imports"
importOrder:
  - "^@/"
  - "^[./]"
importOrderSeparation: true
importOrderSideEffects: false
importOrderSortSpecifiers: true
