/* A phone draws no focus ring of its own around a text input. */
input,
textarea {
  outline: none;
}
