import type { Unit } from '@/engine/lift.types';
import type {
  ColumnNames,
  Columns,
  Field
} from '@/features/import/reading/layout.types';

/** A header or keyword without its case, accents, spaces and punctuation. */
export function headerKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

export function unitOfHeader(header: string | undefined): Unit | null {
  const [, kg, lb] = /(?:(kgs?)|(lbs?))$/.exec(headerKey(header ?? '')) ?? [];
  return kg ? 'kg' : lb ? 'lb' : null;
}

export function hasSetColumns({ date, exercise, reps }: Columns): boolean {
  return date !== undefined && exercise !== undefined && reps !== undefined;
}

export function findColumns(
  keys: readonly string[],
  names: ColumnNames
): Columns {
  const columns: Columns = {};
  const free = [...keys];
  function take(field: Field, candidates: readonly string[] = []) {
    const name = candidates.find(candidate => free.includes(candidate));
    if (name === undefined) return;
    const column = free.indexOf(name);
    columns[field] = column;
    free[column] = '';
  }

  for (const field of Object.keys(names) as Field[]) take(field, names[field]);
  const unit = unitOfHeader(keys[columns.weight ?? -1]);
  if (unit) {
    const other = unit === 'kg' ? 'lb' : 'kg';
    take(
      'twinWeight',
      names.weight?.filter(name => unitOfHeader(name) === other)
    );
  }
  return columns;
}
