import { Injectable, Logger } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Settings } from '../settings/settings';
import { builtInAnswer } from './answers/built-in-answer';
import { modelAnswer } from './model/model-answer';
import { modelPlan } from './model/model-plan';
import { ModelServer } from './model/model-server';
import { builtInPlan } from './plans/built-in-plan';
import { type Ask, understand } from './questions/understand';
import type { DayIdeas, PlanRequest, Reply, TripBrief } from './trip-brief';
import { type TripFacts, tripFacts } from './trip-facts';
import { TripLocator } from './trip-locator';

/** Leaves the built-in engine ample time before the server gives up at 25 seconds. */
export const MODEL_PATIENCE_MS = 18_000;

const isOpenToModel = (ask: Ask): boolean =>
  ask.kind !== 'refused' && !(ask.kind === 'topic' ? ask.topic : ask).official;

/** Answers questions and writes plans: with the operator's model if there is one, else built in. */
@Injectable()
export class Advisor {
  private readonly logger = new Logger(Advisor.name);
  private readonly model: ModelServer | null;

  constructor(
    private readonly locator: TripLocator,
    private readonly clock: Clock,
    { MODEL_URL, MODEL_NAME }: Settings,
  ) {
    this.model = MODEL_URL ? new ModelServer(MODEL_URL, MODEL_NAME) : null;
  }

  async answer(brief: TripBrief, text: string, signal: AbortSignal): Promise<Reply> {
    const trip = this.factsOf(brief);
    const asks = understand(text, trip);
    const fromModel =
      asks.every(isOpenToModel) &&
      (await this.tryModel(signal, (model, deadline) => modelAnswer(model, trip, text, deadline)));
    return fromModel || builtInAnswer(trip, asks);
  }

  async plan(brief: TripBrief, request: PlanRequest, signal: AbortSignal): Promise<DayIdeas[]> {
    const trip = this.factsOf(brief);
    const fromModel = await this.tryModel(signal, (model, deadline) =>
      modelPlan(model, trip, request, deadline),
    );
    return fromModel ?? builtInPlan(trip.brief, request);
  }

  private factsOf(brief: TripBrief): TripFacts {
    const whereabouts = this.locator.locate(brief);
    return tripFacts({ ...brief, ...whereabouts.spot }, whereabouts, this.clock.now());
  }

  /** Null when there is no model, or it failed, was slow or wrote something invalid. */
  private async tryModel<T>(
    signal: AbortSignal,
    work: (model: ModelServer, deadline: AbortSignal) => Promise<T>,
  ): Promise<T | null> {
    if (!this.model) {
      return null;
    }
    // Not AbortSignal.timeout: inside AbortSignal.any, Node 20 can collect it before it fires.
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(new Error('it was too slow')), MODEL_PATIENCE_MS);
    try {
      return await work(this.model, AbortSignal.any([signal, patience.signal]));
    } catch (error) {
      signal.throwIfAborted();
      this.logger.warn(`The built-in engine stood in for the model: ${(error as Error).message}`);
      return null;
    } finally {
      clearTimeout(timer);
    }
  }
}
