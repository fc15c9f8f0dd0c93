import { render, screen } from '@testing-library/react-native';

import type { ShareSubject } from '@/navigation/shareSubject';
import { FULL_MATCH_RANGE } from '@/stats';
import { buildEvent, buildPlayer, MATCH_ID } from '@/testing/builders';
import { buildMatchData } from '@/testing/buildMatchData';

import { getFrameProgress } from '../export/format';
import { buildScene } from '../scenes/buildScene';
import { ShareCard } from './ShareCard';

const goal = buildEvent({ type: 'goal', minute: 11, x: 90 });
const data = buildMatchData({
  players: [buildPlayer(), buildPlayer({ id: 'home-10', name: 'B. Winger', shirtNumber: 10 })],
  events: [
    ...[20, 35, 50, 65, 80].map((x, index) =>
      buildEvent({ second: index, x, endX: x + 15, endY: 50, playerId: index % 2 ? 'home-9' : 'home-10' }),
    ),
    goal,
  ],
});
const wholeMatch = { matchId: MATCH_ID, range: FULL_MATCH_RANGE };
const home = { matchId: MATCH_ID, teamId: 'home' };
const chalkboard: ShareSubject = {
  ...wholeMatch,
  kind: 'chalkboard',
  filter: { teamId: 'home', categories: ['passes'] },
};

function createCard(subject: ShareSubject, hasCredit = true) {
  const scene = buildScene(subject, [data, data])!;
  const size = { width: 360, height: 360 };
  return function drawFrame(frameIndex: number) {
    return (
      <ShareCard scene={scene} progress={getFrameProgress(frameIndex)} size={size} hasCredit={hasCredit} />
    );
  };
}

const getTree = () => JSON.stringify(screen.toJSON());

describe.each<ShareSubject>([
  chalkboard,
  { kind: 'halves', matchId: MATCH_ID, filter: chalkboard.filter },
  {
    kind: 'comparison',
    left: home,
    right: { ...home, playerId: 'home-9' },
    categories: ['passes'],
    range: FULL_MATCH_RANGE,
  },
  { ...wholeMatch, kind: 'player', playerId: 'home-9' },
  { ...wholeMatch, kind: 'influence', teamId: 'home' },
  { ...wholeMatch, kind: 'passNetwork', teamId: 'home' },
  { kind: 'buildUp', matchId: MATCH_ID, goalEventId: goal.id },
])('a $kind card', (subject) => {
  it('draws the same frame whichever frame came before', () => {
    const drawFrame = createCard(subject);
    render(drawFrame(75));
    const expectedTree = getTree();
    [144, 0, 75].forEach((frameIndex) => screen.rerender(drawFrame(frameIndex)));
    expect(getTree()).toBe(expectedTree);
  });

  it('changes during the animation', () => {
    const drawFrame = createCard(subject);
    render(drawFrame(10));
    const earlyTree = getTree();
    screen.rerender(drawFrame(130));
    expect(getTree()).not.toBe(earlyTree);
  });
});

it.each([true, false])('shows the logo only with the credit (hasCredit=%p)', (hasCredit) => {
  render(createCard(chalkboard, hasCredit)(144));
  expect(screen.queryByLabelText('Chalkline') !== null).toBe(hasCredit);
});
