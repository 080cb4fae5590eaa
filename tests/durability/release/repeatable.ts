import crypto from 'node:crypto';

// With the time zone and the ids fixed, a fixture differs only where the app does.
process.env.TZ = 'UTC';

let count = 0;
crypto.randomUUID = () =>
  crypto
    .createHash('md5')
    .update(String(count++))
    .digest('hex')
    .replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
