import type {StatusState} from '../domain/types';
import type {Palette} from '../theme';

function createSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">${content}</svg>`;
}

function createStroke(pathData: string, color: string): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function getStatusIcon(state: StatusState, colors: Palette): string {
  switch (state) {
    case 'atGym':
      return createSvg(
        `<circle cx="12" cy="12" r="7" fill="${colors.atGym}"/>`,
      );
    case 'visited':
      return createSvg(createStroke('M4 13l5 5L20 7', colors.accentText));
    case 'none':
      return createSvg(createStroke('M6 12h12', colors.onSurfaceVariant));
  }
}

export function getAddFriendIcon({primary}: Palette): string {
  return createSvg(
    `<circle cx="15" cy="8" r="4" fill="${primary}"/>` +
      `<path d="M7 20v-1a8 5 0 0 1 16 0v1z" fill="${primary}"/>` +
      createStroke('M4.7 8v6M1.7 11h6', primary),
  );
}
