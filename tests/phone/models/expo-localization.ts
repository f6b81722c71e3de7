export const getLocales = () => [{ languageTag: 'en-US' }];
