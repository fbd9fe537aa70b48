import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';

const SELECTED_MARK = <Icon name="checkmark-circle" size={24} tone="brand" />;
const UNSELECTED_MARK = <Icon name="ellipse-outline" size={24} tone="secondary" />;

export function RadioList({ label, options, value, onChange }) {
  return (
    <Card isList role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Row
          key={String(option.value)}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          accessibilityHint={option.description}
          icon={option.icon}
          label={option.label}
          description={option.description}
          indicator={option.value === value ? SELECTED_MARK : UNSELECTED_MARK}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Card>
  );
}
