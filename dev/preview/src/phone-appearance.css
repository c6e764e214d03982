/* Removes browser defaults that a phone does not have. */
* {
  scrollbar-width: none;
}

/* react-native-web ignores a switch's thumbColor while it is on. */
div:has(+ input[role='switch']) {
  background-color: #ffffff !important;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}
