const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles
} = require('expo/config-plugins');

const name = 'colorAccent';

function setColor(value) {
  return (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, { name, value })
  });
}

function addToTheme(mod) {
  const item = { add: true, parent: Styles.getAppThemeGroup(), name, value: `@color/${name}` };
  return { ...mod, modResults: Styles.assignStylesValue(mod.modResults, item) };
}

/** Colours Android's date and time dialogs and its text handles, which are otherwise teal. */
module.exports = function withAccentColor(config, { light, dark }) {
  const colored = withAndroidColorsNight(
    withAndroidColors(config, setColor(light)),
    setColor(dark)
  );
  return withAndroidStyles(colored, addToTheme);
};
