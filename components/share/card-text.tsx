import type { ComponentProps, ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';

/** Ignores the font scale: the image is for someone else. The text preview follows the scale. */
export function CardText(props: ComponentProps<typeof AppText>): ReactNode {
  return <AppText {...props} allowFontScaling={false} />;
}
