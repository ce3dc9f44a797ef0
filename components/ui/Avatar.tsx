import type { ReactElement } from 'react';

import type { Tone } from '@/constants/palette';

import { IconTile } from './IconTile';

interface Props {
  name: string;
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone = 'navy', size }: Props): ReactElement {
  return <IconTile icon={initialsOf(name)} tone={tone} size={size} />;
}

function initialsOf(name: string): string {
  const [first, ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return [first, others.at(-1)].join('').toUpperCase();
}
