import { FeedControl, type MatchControl } from '../../dev/feed/control/FeedControl';
import type { MatchSpec } from '../../dev/feed/control/types';
import type { StackUrls } from './stack';
import { waitForMatch } from './waitForStack';

/** The feed's control API for one test. */
export class FeedFixture extends FeedControl {
  private readonly createdMatches: MatchControl[] = [];

  constructor(private readonly urls: StackUrls) {
    super(urls.feed);
  }

  /** Creates a match that no other test uses, and waits until the server has it. */
  override async createMatch(spec?: MatchSpec): Promise<MatchControl> {
    const match = await super.createMatch(spec);
    this.createdMatches.push(match);
    await waitForMatch(this.urls.server, match.id);
    return match;
  }

  /** Ends the test's live matches, so that they leave "Live now" and the server stops polling them. */
  async dispose(): Promise<void> {
    await this.clearFault();
    for (const match of this.createdMatches) {
      await match.clearFault();
      const { status } = (await match.getFile()).match;
      if (status === 'live' || status === 'halftime') await match.update({ status: 'finished' });
    }
  }
}
