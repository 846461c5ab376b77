import type { DemoAccountName } from './accounts.ts';

interface DemoArticle {
  title: string;
  hoursAgo: number;
  paragraphs: string[];
  /** The earliest first. */
  comments: [author: DemoAccountName, text: string][];
}

/** The latest first. */
export const DEMO_ARTICLES: DemoArticle[] = [
  {
    title: 'River Park raises our commission to 3.5%',
    hoursAgo: 3,
    paragraphs: [
      'The developer pays 3.5% instead of 2.5% on every flat reserved before the end of next month. The offer covers all 17 floors, studios included.',
      'Register your client with the sales office before the first visit, or the deal will not count as ours. A reservation is free for three days.',
      'The show flat on floor 2 is open daily from 10:00 to 20:00.',
    ],
    comments: [
      ['colleague', 'Does it apply to flats that were reserved last week?'],
      ['manager', 'Yes, if the contract has not been signed yet. Send me the unit numbers today.'],
      ['broker', 'The family mortgage is approved for this building, with a decision in a day.'],
    ],
  },
  {
    title: 'Family mortgage: what changes this quarter',
    hoursAgo: 27,
    paragraphs: [
      'Banks now ask for a down payment of at least 20.1%, and both spouses must be on the loan. Applications that are already approved keep their terms for 90 days.',
      'The calculator in the app has the new limits. If a client is close to the ceiling, ask a broker about combining two programs.',
    ],
    comments: [['colleague', 'Very timely. I have two families deciding this week.']],
  },
  {
    title: 'Floor plans are now redrawn in one working day',
    hoursAgo: 4 * 24,
    paragraphs: [
      'Open your listing, choose “Request plan redraw” and attach a photo of the registry plan or your own sketch. Add the room areas if they are hard to read.',
      'Listings with a clean plan got almost twice as many showings last quarter.',
    ],
    comments: [
      ['agent', 'Sent a sketch in the evening and had the plan by lunch. Thank you!'],
      ['drafter', 'Please shoot the plan from straight above, in daylight. It saves us both a call.'],
    ],
  },
  {
    title: 'Check the seller’s documents before you take a deposit',
    hoursAgo: 9 * 24,
    paragraphs: [
      'Two deals were delayed last month because a spouse’s consent was missing. From now on, every resale needs a legal check before the deposit agreement.',
      'Upload the registry extract and the title document to the request, then create an internal request for a lawyer. Most checks take under four hours.',
    ],
    comments: [['lawyer', 'For inherited flats, add the certificate of inheritance too.']],
  },
  {
    title: 'Last month in figures: 46 deals closed',
    hoursAgo: 16 * 24,
    paragraphs: [
      'We closed 31 sales and 15 lets, our best month of the year. Two-room flats in Khamovniki and Presnensky sold fastest, in 24 days on average.',
      'Congratulations to Olga Sokolova, who leads the rating for the third month running.',
    ],
    comments: [
      ['agent', 'Congratulations, Olga!'],
      ['colleague', 'Thank you! Half of those clients came by referral.'],
    ],
  },
  {
    title: 'Workshop: photographing a flat with your phone',
    hoursAgo: 25 * 24,
    paragraphs: [
      'Our photographer shows how to get bright, straight pictures with no equipment. We meet on Thursdays at 10:00 in the large meeting room, and then practise in a real flat.',
    ],
    comments: [],
  },
];
