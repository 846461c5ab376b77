import { parseDealType, parsePropertyType } from '../cell-values.ts';
import { type Cells, Rejection, type SourceImage, type SourceRecord } from '../source-record.ts';
import {
  findElement,
  findText,
  isFlagSet,
  readArea,
  readPrice,
  UnsupportedValueError,
} from './offer-values.ts';
import { readOffers, type XmlElement } from './read-offers.ts';

/** `<area>` of a room is that of the whole flat, and a plot has none. */
function findAreaElement(offer: XmlElement): XmlElement | undefined {
  const area = findElement(offer, 'area');
  switch (parsePropertyType(findText(offer, 'category') ?? '')) {
    case 'land':
      return findElement(offer, 'lot-area') ?? area;
    case 'room':
      return findElement(offer, 'room-space') ?? findElement(offer, 'living-space') ?? area;
    default:
      return area;
  }
}

function readAreaAndPrice(offer: XmlElement): Cells {
  const areaElement = findAreaElement(offer);
  const priceElement = findElement(offer, 'price');
  if (!areaElement || !priceElement) {
    throw new UnsupportedValueError(`the offer has no <${areaElement ? 'price' : 'area'}>`);
  }
  const area = readArea(areaElement);
  const isRent = parseDealType(findText(offer, 'type') ?? '') === 'rent';
  return { area: area.toFixed(2), price: String(readPrice(priceElement, area, isRent)) };
}

/** Resale offers name their building too, but only a new-build has a development. */
function readDevelopment(offer: XmlElement): Cells {
  if (!isFlagSet(offer, 'new-flat')) {
    return {};
  }
  const quarter = findText(offer, 'ready-quarter');
  const year = findText(offer, 'built-year');
  return {
    development: findText(offer, 'building-name'),
    completion: quarter && year ? `${quarter} кв. ${year}` : year,
  };
}

function readCells(offer: XmlElement): Cells {
  const location = findElement(offer, 'location');
  return {
    external_id: offer.attributes['internal-id'],
    deal_type: findText(offer, 'type'),
    type: findText(offer, 'category'),
    district:
      findText(location, 'district') ??
      findText(location, 'sub-locality-name') ??
      findText(location, 'locality-name'),
    address: findText(location, 'address'),
    rooms: isFlagSet(offer, 'studio') ? '0' : findText(offer, 'rooms'),
    floor: findText(offer, 'floor'),
    floors_total: findText(offer, 'floors-total'),
    metro_station: findText(location, 'metro/name'),
    metro_walk_minutes: findText(location, 'metro/time-on-foot'),
    description: findText(offer, 'description'),
    ...readAreaAndPrice(offer),
    ...readDevelopment(offer),
  };
}

function readImages(offer: XmlElement): SourceImage[] {
  return offer.children
    .filter(({ name, text }) => name === 'image' && text.trim() !== '')
    .map(({ text, attributes }) => ({
      url: text.trim(),
      kind: attributes.tag?.includes('plan') ? 'plan' : 'photo',
    }));
}

function convertOffer(offer: XmlElement): SourceRecord | Rejection {
  try {
    const contactEmail = findText(offer, 'sales-agent/email');
    return { line: offer.line, cells: readCells(offer), images: readImages(offer), contactEmail };
  } catch (error) {
    if (error instanceof UnsupportedValueError) {
      return new Rejection(offer.line, error.message);
    }
    throw error;
  }
}

/** Yields the offers of a Yandex Realty (YRL) feed in the columns of the CSV format. */
export async function* readFeed(chunks: AsyncIterable<string>): AsyncGenerator<SourceRecord | Rejection> {
  for await (const offer of readOffers(chunks)) {
    yield convertOffer(offer);
  }
}
