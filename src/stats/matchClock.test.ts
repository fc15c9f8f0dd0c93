import { formatMatchClock, formatMinuteLabel, getRangeMinute } from './matchClock';

describe.each([
  { period: 1, minute: 0, label: "1'", rangeMinute: 1 },
  { period: 1, minute: 17, label: "18'", rangeMinute: 18 },
  { period: 1, minute: 44, label: "45'", rangeMinute: 45 },
  { period: 1, minute: 46, label: "45+2'", rangeMinute: 45 },
  { period: 2, minute: 45, label: "46'", rangeMinute: 46 },
  { period: 2, minute: 94, label: "90+5'", rangeMinute: 90 },
  { period: 3, minute: 90, label: "91'", rangeMinute: 91 },
  { period: 3, minute: 105, label: "105+1'", rangeMinute: 105 },
  { period: 4, minute: 121, label: "120+2'", rangeMinute: 120 },
])('minute $minute of period $period', ({ label, rangeMinute, ...time }) => {
  it(`is labelled ${label}`, () => {
    expect(formatMinuteLabel(time)).toBe(label);
  });

  it(`is range minute ${rangeMinute}`, () => {
    expect(getRangeMinute(time)).toBe(rangeMinute);
  });
});

describe('formatMatchClock', () => {
  it('shows stoppage time of a live match', () => {
    expect(formatMatchClock({ period: 1, minute: 46 })).toBe("45+2'");
  });

  it('assumes regular time without a period', () => {
    expect(formatMatchClock({ period: null, minute: 61 })).toBe("62'");
  });

  it('returns null without a minute', () => {
    expect(formatMatchClock({ period: 2, minute: null })).toBeNull();
  });

  it('returns null during the shoot-out', () => {
    expect(formatMatchClock({ period: 5, minute: 122 })).toBeNull();
  });
});
