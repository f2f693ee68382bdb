from io import BytesIO

from PIL import Image


def build_image(image_format="PNG", size=(16, 10), mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()
