import createIconSet from '@expo/vector-icons/createIconSet';

import iconFont from '@/assets/fonts/material-icons.ttf';
import glyphs from '@/constants/icon-glyphs.json';

export const IconSet = createIconSet(glyphs, 'material-icons', iconFont);
