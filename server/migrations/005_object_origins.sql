-- Up Migration

ALTER TABLE objects ADD origin text;
