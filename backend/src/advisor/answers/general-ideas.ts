import { type Idea, suitableIdeas } from '../plans/ideas';
import { seasonOf } from '../plans/season';
import type { TripFacts } from '../trip-facts';
import { fitsWish, type Wish } from './wish';

/** Ways to fill a gap in a plan, which would be no answer to "what can we do?". */
const FILLER_THEMES = ['lazy', 'choice', 'ride', 'tip', 'call'];

/** Ideas that suit the season and name no place, one to a theme. */
export function generalIdeas({ brief }: TripFacts, wish: Wish): string[] {
  const evening = wish.setting === 'evening';
  const appeal = (idea: Idea): number => Number(wish.forChildren && idea.maxAge !== undefined);
  const ideas = suitableIdeas(wish.age, seasonOf(brief, null, brief.startDate))
    .filter(idea => idea.kind === 'outing' || idea.kind === 'easy')
    .filter(idea => !FILLER_THEMES.includes(idea.theme) && fitsWish(idea, wish))
    .filter(idea => evening || idea.parts.some(part => part !== 'evening'))
    .sort((a, b) => appeal(b) - appeal(a));
  return ideas
    .filter((idea, index) => ideas.findIndex(({ theme }) => theme === idea.theme) === index)
    .map(({ title, note }) => `${title}. ${note}`);
}
