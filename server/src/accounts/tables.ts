import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    display_name: string;
    email: string | null;
    phone: string | null;
    password_hash: string | null;
    created_at: Date;
    terms_version: string | null;
    terms_accepted_at: Date | null;
  };
  sessions: {
    id: string;
    user_id: string;
    refresh_token_hash: string;
    previous_refresh_token_hash: string | null;
    expires_at: Date;
  };
  verification_codes: {
    recipient_hash: string;
    purpose: string;
    code_hash: string;
    expires_at: Date;
    try_count: number;
  };
}
