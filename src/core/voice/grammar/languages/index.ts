import { CompiledGrammar } from '../compiledGrammar';
import { english } from '../english';
import { french } from './french';
import { german } from './german';
import { portuguese } from './portuguese';
import { spanish } from './spanish';

const ENGLISH = new CompiledGrammar(english);

const OTHERS = new Map([
  ['es', new CompiledGrammar(spanish)],
  ['fr', new CompiledGrammar(french)],
  ['de', new CompiledGrammar(german)],
  ['pt', new CompiledGrammar(portuguese)],
]);

/** The grammar for a BCP 47 tag, if there is one, then English, which works in every language. */
export function grammarsFor(language: string): CompiledGrammar[] {
  const own = OTHERS.get(language.slice(0, 2).toLowerCase());
  return own ? [own, ENGLISH] : [ENGLISH];
}
