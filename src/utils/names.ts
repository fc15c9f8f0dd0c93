import type { Player } from '@/api/generated';

const ABBREVIATION_LENGTH = 3;
/** A first word this short, such as Man, Real or West, is shared by many clubs. */
const MAX_PREFIX_LENGTH = 4;
const CLUB_AFFIXES = new Set(['FC', 'AFC', 'CF', 'SC', 'SV', 'AC', 'AS', 'CD', 'FK', 'SK']);
/** Han, kana and Hangul characters are about twice as wide as Latin capitals. */
const WIDE_SCRIPT = /^[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

/** Up to three capitals for a shield: "France" gives FRA, and "Man City" gives MCI. */
export function abbreviateName(name: string): string {
  const words = name
    .toUpperCase()
    .split(/[\s.'’-]+/)
    .filter((word) => word !== '' && !CLUB_AFFIXES.has(word) && !/^\d+$/.test(word));
  const [firstWord = name.toUpperCase(), secondWord] = words;
  const isPrefix = secondWord !== undefined && firstWord.length <= MAX_PREFIX_LENGTH;
  const letters = isPrefix ? [...[...firstWord].slice(0, 1), ...secondWord] : [...firstWord];
  return letters.slice(0, WIDE_SCRIPT.test(firstWord) ? 1 : ABBREVIATION_LENGTH).join('');
}

/** The name without its initials or first word: "L. Modrić" gives Modrić, "Kevin De Bruyne" De Bruyne. */
export function getSurname(playerName: string): string {
  return playerName.replace(/^(?:(?:\S+\.\s+)+|\S+\s+)(?=\S)/, '');
}

/** The surname, or the full name when one of `players` in the same team shares it. */
export function getShortName(player: Player, players: Iterable<Player>): string {
  const surname = getSurname(player.name);
  const isShared = [...players].some(
    (other) => other.id !== player.id && other.teamId === player.teamId && getSurname(other.name) === surname,
  );
  return isShared ? player.name : surname;
}
