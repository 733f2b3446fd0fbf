const PLURAL_PATTERN = /\{Num\}\|plural\(([^)]*)\)/g;
const FORM_PATTERN = /(\w+)\s*=\s*(?:"([^"]*)"|([^,]*))/g;

const selectPluralForm = (formList: string, count: number) => {
  const forms = new Map(
    Array.from(
      formList.matchAll(FORM_PATTERN),
      ([, category, quoted, bare]) => [category, quoted ?? bare?.trim()],
    ),
  );
  return (count === 1 && forms.get('one')) || (forms.get('other') ?? '');
};

/** Fills a template such as `Play {Num} {Num}|plural(one=round,other=rounds)`. */
export const formatObjective = (template: string, count: number) =>
  template
    .replace(PLURAL_PATTERN, (_match, formList: string) =>
      selectPluralForm(formList, count),
    )
    .replaceAll('{Num}', String(count));
