import { z } from 'zod';

export const TERMS_PATH = '/terms';
export const PRIVACY_PATH = '/privacy';

export const termsAcceptanceSchema = z.boolean().refine(Boolean, 'Agree to the terms to continue.');
