import { film } from './film';
import { minimal } from './minimal';
import type { CardStyle } from './parts';
import { polaroid } from './polaroid';
import { postcard } from './postcard';
import type { CardStyleName } from '../../engine/card';

export const CARD_STYLES: Record<CardStyleName, CardStyle> = { polaroid, film, minimal, postcard };
