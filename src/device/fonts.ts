/** A phone has nothing to load: app.config.js builds the fonts into the app. */
export function loadFonts(): void {}
