import { SaxesParser, type SaxesTagPlain } from 'saxes';

const MAX_OFFER_LENGTH = 1_000_000;
const MAX_DEPTH = 32;

/** HTML entities that exporters leave in descriptions, although XML does not define them. */
const HTML_ENTITIES = {
  nbsp: '\u00a0',
  laquo: '«',
  raquo: '»',
  ndash: '–',
  mdash: '—',
  hellip: '…',
  sup2: '²',
};
const LINE_BREAK_ELEMENTS = ['br', 'p', 'li'];

export interface XmlElement {
  /** Without a namespace prefix. */
  name: string;
  line: number;
  attributes: Record<string, string>;
  /** Includes the text of the descendants. */
  text: string;
  children: XmlElement[];
}

/** Builds the `<offer>` elements of a feed, and keeps nothing else. */
class OfferParser {
  readonly offers: XmlElement[] = [];
  readonly #parser = new SaxesParser();
  /** The offer being read, followed by its open descendants. */
  readonly #openElements: XmlElement[] = [];
  #depth = 0;
  #tagLine = 1;
  #lengthSinceLastOffer = 0;

  constructor() {
    Object.assign(this.#parser.ENTITIES, HTML_ENTITIES);
    this.#parser.on('opentagstart', () => {
      this.#tagLine = this.#parser.line;
    });
    this.#parser.on('opentag', (tag) => this.#openElement(tag));
    this.#parser.on('closetag', () => this.#closeElement());
    this.#parser.on('text', (text) => this.#appendText(text));
    this.#parser.on('cdata', (text) => this.#appendText(text));
    this.#parser.on('error', ({ message }) => {
      // saxes never reads a DTD, so a reference to an entity declared there is undefined and stays literal text.
      if (!message.endsWith('undefined entity.')) {
        throw this.#createError(`the XML is malformed: ${message.replace(/^\d+:\d+: /, '')}`);
      }
    });
  }

  /** A `chunk` of null ends the document. */
  write(chunk: string | null): void {
    this.#lengthSinceLastOffer += chunk?.length ?? 0;
    this.#parser.write(chunk);
    if (this.#lengthSinceLastOffer > MAX_OFFER_LENGTH) {
      throw this.#createError(
        `no offer ends within ${MAX_OFFER_LENGTH} characters; check for an unescaped "&"`,
      );
    }
  }

  #openElement({ name: qualifiedName, attributes }: SaxesTagPlain): void {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    this.#depth += 1;
    if (this.#depth === 1 && name !== 'realty-feed') {
      throw this.#createError(`the root element must be <realty-feed>, not <${name}>`);
    }
    if (this.#depth > MAX_DEPTH) {
      throw this.#createError(`elements are nested more than ${MAX_DEPTH} deep`);
    }
    const parent = this.#openElements.at(-1);
    if (parent || name === 'offer') {
      const element = { name, line: this.#tagLine, attributes, text: '', children: [] };
      parent?.children.push(element);
      this.#openElements.push(element);
    }
  }

  #closeElement(): void {
    this.#depth -= 1;
    const element = this.#openElements.pop();
    if (element && this.#openElements.length === 0) {
      this.offers.push(element);
      this.#lengthSinceLastOffer = 0;
    } else if (element) {
      this.#appendText(LINE_BREAK_ELEMENTS.includes(element.name) ? `${element.text}\n` : element.text);
    }
  }

  #appendText(text: string): void {
    const element = this.#openElements.at(-1);
    if (element) {
      element.text += text;
    }
  }

  #createError(cause: string): Error {
    // After an unescaped "&" the parser's own position is far past the fault.
    return new Error(`line ${this.#tagLine}: ${cause}`);
  }
}

/** Yields each `<offer>`. An XML error is thrown after the offers that precede it. */
export async function* readOffers(chunks: AsyncIterable<string>): AsyncGenerator<XmlElement> {
  const parser = new OfferParser();
  for await (const chunk of chunks) {
    try {
      parser.write(chunk);
    } finally {
      yield* parser.offers.splice(0);
    }
  }
  parser.write(null);
}
