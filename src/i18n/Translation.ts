/** The shape of an English dictionary with any strings: a translation must have every key. */
export type Translation<Dictionary> = {
  [Key in keyof Dictionary]: Dictionary[Key] extends string ? string : Translation<Dictionary[Key]>;
};
