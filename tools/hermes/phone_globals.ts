// What Expo or the app's newer Hermes provides and the bare binary lacks. Nothing else is added,
// so that code which leans on a built-in that the phone lacks fails here too.
import "./text_globals";
import "./url_globals";
