-- An Apple member's address is stored only if Apple verified it, so it needs no confirmation.
UPDATE users SET email_confirmed = true WHERE apple_subject IS NOT NULL AND email IS NOT NULL;
