import type { TestingModuleBuilder } from '@nestjs/testing';
import { Advisor } from '../../src/advisor/advisor';
import type { PlanRequest, TripBrief } from '../../src/advisor/trip-brief';

/** An advisor that a test can hold up or break, to try what the server does around it. */
export function standInAdvisor() {
  let plans = 0;
  let gate: () => Promise<void>;
  const advisor = {
    answer: jest.fn(async (_brief: TripBrief, text: string) => {
      await gate();
      return text.includes('lottery')
        ? { answered: false, text: 'I cannot say.' }
        : { answered: true, text: `About: ${text}` };
    }),
    plan: jest.fn(async (_brief: TripBrief, { dates }: PlanRequest) => {
      await gate();
      const idea = { title: `Idea ${++plans}`, notes: 'Bring water.' };
      return dates.map(date => ({ date, morning: idea, afternoon: idea, evening: idea }));
    }),
  };
  beforeEach(() => {
    gate = async () => {};
    jest.clearAllMocks();
  });
  return {
    ...advisor,
    override: (builder: TestingModuleBuilder) =>
      builder.overrideProvider(Advisor).useValue(advisor),
    breakDown() {
      gate = () => Promise.reject(new Error('The advisor broke down.'));
    },
    mend() {
      gate = async () => {};
    },
    /** Holds every call until `release`. `reached` resolves once one is being held. */
    hold() {
      let release!: () => void;
      const released = new Promise<void>(resolve => (release = resolve));
      const reached = new Promise<void>(resolve => {
        gate = () => {
          resolve();
          return released;
        };
      });
      return { reached, release };
    },
  };
}
