export {
  CardChipIllustration,
  CardIllustration,
  SecureCardIllustration,
} from './cards';
export { HeartIllustration } from './HeartIllustration';
export { Logo, LogoMark } from './Logo';
export {
  ConnectionErrorIllustration,
  EmptyInboxIllustration,
  EmptyResultsIllustration,
  HeartSearchIllustration,
} from './placeholders';
export { GradientDefinition } from './shapes';
export { WelcomeIllustration } from './WelcomeIllustration';
