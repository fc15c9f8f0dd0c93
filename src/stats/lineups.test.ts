import { buildAnalysis, buildEvent, buildPlayer } from '@/testing/builders';

import { getLineup, getLineupEntry, getMinutesPlayed } from './lineups';
import { RANGE_PRESETS } from './ranges';

const forward = buildPlayer({ id: 'forward', position: 'FW', shirtNumber: 9 });
const keeper = buildPlayer({ id: 'keeper', position: 'GK', shirtNumber: 13 });
const substitute = buildPlayer({ id: 'substitute', isStarter: false });
const unused = buildPlayer({ id: 'unused', isStarter: false });

const analysis = buildAnalysis([
  buildEvent({
    type: 'substitution',
    playerId: 'forward',
    relatedPlayerId: 'substitute',
    period: 2,
    minute: 59,
  }),
  buildEvent({ type: 'card', cardColour: 'red', playerId: 'keeper', period: 2, minute: 79 }),
]);

it('groups a team into starters by position, substitutes and unused substitutes', () => {
  const opponent = buildPlayer({ id: 'opponent', teamId: 'away' });

  expect(getLineup(analysis, [forward, keeper, unused, substitute, opponent], 'home')).toMatchObject({
    starters: [
      { player: keeper, cards: [{ cardColour: 'red' }] },
      { player: forward, substitutedOff: { minute: 59 } },
    ],
    substitutes: [{ player: substitute, substitutedOn: { minute: 59 } }],
    unusedSubstitutes: [{ player: unused }],
  });
});

it.each([
  { player: forward, expected: 15 },
  { player: substitute, expected: 30 },
  { player: keeper, expected: 35 },
  { player: unused, expected: 0 },
])('counts $expected second-half minutes for $player.id', ({ player, expected }) => {
  expect(getMinutesPlayed(getLineupEntry(analysis, player), RANGE_PRESETS.secondHalf)).toBe(expected);
});
