import * as v from 'valibot';

type Fields<T> = { [Key in keyof T]-?: v.GenericSchema<unknown, T[Key]> };

/** `never` for a field that `T` lacks, or that refuses a value which `T` allows. */
type Covering<T, Given extends v.ObjectEntries> = {
  [Key in keyof Given]: Key extends keyof T
    ? T[Key] extends Readonly<v.InferOutput<Given[Key]>>
      ? unknown
      : never
    : never;
};

/** An object with the fields of `T` and no others. It stops compiling when `T` changes. */
export function shapeOf<T>() {
  return <Given extends Fields<T> & v.ObjectEntries>(
    fields: Given & Covering<T, Given>
  ) => v.strictObject(fields) as v.GenericSchema as v.GenericSchema<unknown, T>;
}

export const text = v.string();
export const flag = v.boolean();
export const decimal = v.pipe(v.number(), v.finite());
export const whole = v.pipe(v.number(), v.safeInteger());
export const between = (min: number, max: number) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));
export const wholeBetween = (min: number, max: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
export const identifier = v.pipe(
  v.string(),
  v.regex(/^[\w:.-]{1,100}$/, 'Expected an id of up to 100 letters and digits')
);
