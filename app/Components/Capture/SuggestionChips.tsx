import type { ReactNode } from 'react';

import { Chip } from '@Components/Base/Chip';
import { CATEGORIES } from '@Constants/categories';
import type { NameSuggestion } from '@Domain/Capture/suggestNames';

interface SuggestionChipsProps {
  suggestions: readonly NameSuggestion[];
  onSelect: (completedText: string) => void;
}

export function SuggestionChips({ suggestions, onSelect }: SuggestionChipsProps): ReactNode {
  return suggestions.map(({ kind, name, completedText }, index) => (
    <Chip
      key={index}
      label={name}
      icon={CATEGORIES[kind].icon}
      aria-label={`Use ${kind} ${name}`}
      onPress={() => onSelect(completedText)}
    />
  ));
}
