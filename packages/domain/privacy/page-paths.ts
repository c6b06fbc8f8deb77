export const PRIVACY_PAGE_PATH = '/privacy';
export const TERMS_PAGE_PATH = '/terms';
export const ACCOUNT_DELETION_PAGE_PATH = '/delete-account';
