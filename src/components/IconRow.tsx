import type { ComponentProps, ReactNode } from 'react';
import { useLargeText } from '../theme';
import { IconCircle } from './Icon';
import { Row } from './Layout';

/** A circled icon before its text. Large text needs the icon's room too. */
export function IconRow({
  children,
  ...icon
}: ComponentProps<typeof IconCircle> & { children: ReactNode }) {
  return (
    <Row gap={14}>
      {!useLargeText() && <IconCircle {...icon} />}
      {children}
    </Row>
  );
}
