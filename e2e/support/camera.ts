import QRCode from "qrcode";

/** Runs in the page. The camera films a canvas, and the app decodes its frames like any others. */
export function installCanvasCamera() {
  const canvas = Object.assign(document.createElement("canvas"), { width: 480, height: 1040 });
  const context = canvas.getContext("2d");

  function drawFrame() {
    context.fillStyle = "#34373d";
    context.fillRect(0, 0, canvas.width, canvas.height);
    const image = window.cameraImage;
    if (!image) return;
    const width = Math.min(image.width, canvas.width);
    const height = (image.height * width) / image.width;
    context.drawImage(
      image,
      (canvas.width - width) / 2,
      Math.max(0, 192 - height / 2),
      width,
      height,
    );
  }

  navigator.mediaDevices.getUserMedia = async () => {
    const { state } = await navigator.permissions.query({ name: "camera" });
    if (state !== "granted") throw new DOMException("Permission denied", "NotAllowedError");
    const stream = canvas.captureStream();
    const timer = setInterval(() => (stream.active ? drawFrame() : clearInterval(timer)), 100);
    return stream;
  };
}

/** Holds a PNG in front of the camera. */
export async function showImage(page, png) {
  await page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await image.decode();
    window.cameraImage = image;
  }, png.toString("base64"));
}

export async function showQrCode(page, text) {
  await showImage(page, await QRCode.toBuffer(text, { scale: 5, margin: 3 }));
}
