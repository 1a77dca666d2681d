-- The language of the member's mail.
ALTER TABLE users ADD COLUMN language text NOT NULL DEFAULT 'en';
