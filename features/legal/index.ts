export { FooterLink, LegalLinks } from './LegalLinks';
export { PrivacyScreen, TermsScreen } from './LegalScreens';
