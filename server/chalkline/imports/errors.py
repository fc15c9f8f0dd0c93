class InvalidImportError(Exception):
    """The uploaded files cannot be imported. The message is shown to the operator."""
