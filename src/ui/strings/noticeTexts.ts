/** A sentence for every kind of notice in a union, so that none can be left unworded. */
export type NoticeTexts<Notice extends { kind: string }> = {
  [Kind in Notice['kind']]: (notice: Notice & { kind: Kind }) => string;
};
