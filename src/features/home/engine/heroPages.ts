import { shapeOf, type DatedPhoto } from '@/features/photos/engine/photo';
import { shortPlace } from '@/features/photos/engine/photoLabels';
import { monthName } from '@/lib/dayLabels';
import { monthOf, yearOf } from '@/lib/days';
import { aspectOf, cropShare, MAX_CROP, type Size } from '@/lib/geometry';
import { seasonTitle, sharesSeasons, timeOfYear, type Hemisphere } from '@/lib/seasons';
import { spacing } from '@/lib/tokens';
import { sizeToFit } from '@/lib/typeFit';
import { withPlace, type Title } from '@/lib/words';

const NARROWEST_PRINT = 0.79;
const LARGEST_MASTHEAD = 86;
const SMALLEST_MASTHEAD = 48;

export type LayoutName = 'cover' | 'masthead' | 'backdrop' | 'print' | 'band';

export interface HeroPage {
  photo: DatedPhoto;
  title: Title;
  layout: LayoutName;
  /** The layout's other look, for every second one of a run. */
  isVariant: boolean;
}

/** Gives each photo the layout that suits its shape, and no two neighbors the same look. */
export function planPages(photos: DatedPhoto[], frame: Size, hemisphere: Hemisphere): HeroPage[] {
  const pages: HeroPage[] = [];
  for (const photo of photos) {
    const title = heroTitle(photo, hemisphere);
    const lastFullBleed = pages.findLast(
      ({ layout }) => layout === 'cover' || layout === 'masthead',
    );
    // Which of the two starts goes by the photo, so that either can lead.
    const isMastheadsTurn = lastFullBleed ? lastFullBleed.layout === 'cover' : photo.id % 2 === 1;
    const fitsMasthead = mastheadSize(title, frame) >= SMALLEST_MASTHEAD;

    const byShape = layoutByShape(photo, frame);
    const layout = byShape === 'cover' && isMastheadsTurn && fitsMasthead ? 'masthead' : byShape;
    const previous = pages.at(-1);
    pages.push({
      photo,
      title,
      layout,
      isVariant: previous?.layout === layout && !previous.isVariant,
    });
  }
  return pages;
}

export function mastheadSize(title: Title, frame: Size): number {
  return sizeToFit(title.accent, 'playfair', frame.width - 2 * spacing.lg, LARGEST_MASTHEAD);
}

function layoutByShape(photo: DatedPhoto, frame: Size): LayoutName {
  const shape = shapeOf(photo);
  if (shape === 'panorama') return 'band';
  if (shape === 'landscape') return 'backdrop';
  if (shape === 'portrait' && cropShare(photo, frame) <= MAX_CROP) return 'cover';
  return aspectOf(photo) >= NARROWEST_PRINT ? 'print' : 'backdrop';
}

/** "Autumn in Kyoto", "December in Bangkok" or, with no place, "Summer of 2021". */
function heroTitle(photo: DatedPhoto, hemisphere: Hemisphere): Title {
  const place = shortPlace(photo);
  const month = monthOf(photo.day);
  if (place) return withPlace(`${timeOfYear(month, photo.lat, hemisphere)} in`, place);
  if (sharesSeasons(photo.lat, hemisphere))
    return seasonTitle(yearOf(photo.day), month, hemisphere);
  return { lead: monthName(month), accent: String(yearOf(photo.day)) };
}
