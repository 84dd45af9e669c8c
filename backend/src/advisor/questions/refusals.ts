import { phrases } from './phrases';

/** Things that change daily or belong to one booking. No topic, and no model, may answer them. */
export const REFUSALS = [
  {
    subject: 'prices or exchange rates',
    ...phrases(`price, cost, costly, pricey, expensive, cheap, cheaper, cheapest, budget, afford,
      affordable, fare, fee, discount, exchange rate, conversion rate, spending money, tax,
      (go|get in|travel|ride|eat|for|it|museum|entry|are|is) free, free (thing|activity|entry|stuff),
      how much (is|are|does|do|will|would|for|to)(?! (it (rain|snow)|the time|(WE )?tip)),
      how (much|many) (money|cash|euro|dollar|pound|yen|peso)`),
  },
  {
    subject: 'opening hours or timetables',
    ...phrases(`opening (hour|time), open(?! (air|top|toe)), (close|closed|closing|shut)(?! (to|by)),
      timetable, (first|last|next) (train|bus|ferry|metro|tram), how often .. (run|leave),
      what time .. (start|run|finish)`),
  },
  {
    subject: 'details of flights, tickets or bookings',
    ...phrases(`flight, airline, plane, terminal, baggage, hand luggage, carry on, luggage allowance,
      check (in|out) time, check in, checkout, ticket, reservation, reserve, booking, refund, cancel,
      (?<!hotel (should|do) (we|i) )book(?! (a hotel|somewhere|accommodation))`),
  },
  {
    subject: 'details of particular hotels, restaurants or shops',
    ...phrases(`nearest, closest, (does|do|is|will|has) (the|our|my) (hotel|villa|apartment|room|resort|airbnb),
      (near|from|to|at) (our|my|the) (hotel|villa|apartment|airbnb), (our|my) (hotel|room),
      (which|what|best|good|recommend|nice) (a |family |good )*(hotel|restaurant|cafe|bar|pub)(?! area)`),
  },
];
