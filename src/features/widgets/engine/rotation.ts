import type { Photo } from '@/features/photos/engine/photo';
import { shortPlace } from '@/features/photos/engine/photoLabels';
import type { Settings } from '@/features/preferences/api/settings.api';
import { monthAndYear } from '@/lib/dayLabels';
import { dayNumber } from '@/lib/days';
import type { WallTime } from '@/lib/time';

export const SECONDS_PER_PHOTO: Record<Settings['widgetInterval'], number> = {
  hourly: 3600,
  daily: 86_400,
};

export function widgetLines(photo: Photo): { place: string; date: string } {
  return { place: shortPlace(photo) ?? '', date: photo.day ? monthAndYear(photo.day) : '' };
}

/** The photo that the native widgets show at this time, by the formula on `WidgetList`. */
export function photoOnShow(
  photos: Photo[],
  interval: Settings['widgetInterval'],
  time: WallTime,
): Photo | undefined {
  const localSeconds = dayNumber(time.day) * SECONDS_PER_PHOTO.daily + time.minuteOfDay * 60;
  return photos[Math.floor(localSeconds / SECONDS_PER_PHOTO[interval]) % photos.length];
}
