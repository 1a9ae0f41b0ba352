import { Icon } from './Icon';

/** Draws the state only, for a row that is itself the `radio` control. */
export const RadioIndicator = ({ isChecked }) => (
  <Icon
    name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
    size={24}
    color={isChecked ? 'primary' : 'outline'}
  />
);
