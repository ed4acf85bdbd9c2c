//! Reads the scenes and characters of a screenplay.
