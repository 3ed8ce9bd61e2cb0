import Badge from './Badge.js';
import { colors } from '../../styles/theme.js';

/** Leads the pill bar of a screen that has no way back. */
const AppBadge = () => <Badge icon="bus-school" color={colors.gold} iconColor={colors.text} />;

export default AppBadge;
