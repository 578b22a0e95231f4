import type { hardwareTests as english } from '../en/hardwareTests';

export const hardwareTests: typeof english = {
  hardwareTests: {
    title: 'Pruebas de hardware',
    summary: 'Pantalla, altavoces, botones y más',
    position: 'Prueba {{position}} de {{total}}',
    running: 'En curso, quedan {{remainingSeconds}} s',
    pass: 'Funciona',
    fail: 'Falla',
    runAgain: 'Repetir prueba',
    nextTest: 'Siguiente',
    nothingToTest: 'Según Android, este teléfono no tiene ese componente: no hay nada que probar.',
    silence: 'Silencio',
    maxTouchCount: 'Máximo de dedos a la vez',
    statuses: { untested: 'Sin probar', passed: 'Superada', failed: 'Fallida', skipped: 'Omitida' },
    counts: { untested: 'Sin probar', passed: 'Superadas', failed: 'Fallidas', skipped: 'Omitidas' },
    notes: { automatic: 'Detectada el\n{{dateTime}}', manual: 'Marcada a mano el\n{{dateTime}}' },
    colors: { red: 'Rojo', green: 'Verde', blue: 'Azul', white: 'Blanco', gray: 'Gris', black: 'Negro' },
    outcomes: {
      biometricLockout:
        'Android bloqueó el lector tras demasiados intentos. Desbloquea el teléfono con tu PIN y repite la prueba.',
      hardwareError:
        'Android no dejó a Glassback usar este componente. Puede que lo use otra app o que un ajuste lo impida.',
      interrupted: 'La prueba se interrumpió. Repítela o marca tú el resultado.',
      nfcDisabled: 'El NFC está desactivado. Actívalo y repite la prueba.',
      notEnrolled: 'No hay ninguna huella registrada. Añade una y repite la prueba.',
      permissionDenied: 'Esta prueba necesita su permiso. Repítela y concédelo.',
      timeout: 'No se detectó nada a tiempo. Repite la prueba o marca tú el resultado.',
    },
    tests: {
      display: {
        name: 'Pantalla',
        instruction:
          'Toca para recorrer seis colores a pantalla completa. Busca píxeles muertos, líneas, manchas e imágenes fantasma.',
      },
      multiTouch: {
        name: 'Multitáctil',
        instruction: 'Pon dos o más dedos a la vez en la pantalla y levántalos.',
      },
      flashlight: { name: 'Linterna', instruction: 'Comprueba que se enciende la luz trasera.' },
      loudspeaker: {
        name: 'Altavoz',
        instruction: 'Sube el volumen y comprueba que suena un tono continuo y limpio.',
      },
      earSpeaker: {
        name: 'Altavoz de llamadas',
        instruction: 'Acerca al oído la parte de arriba y comprueba que suena un tono continuo.',
      },
      microphone: {
        name: 'Micrófono',
        instruction: 'Habla y comprueba que el nivel sigue tu voz. No se graba nada.',
      },
      proximity: {
        name: 'Proximidad',
        instruction: 'Tapa con la palma la parte de arriba de la pantalla y destápala.',
      },
      light: {
        name: 'Sensor de luz',
        instruction: 'En un sitio con luz, tapa con la palma la parte de arriba de la pantalla.',
      },
      accelerometer: { name: 'Acelerómetro', instruction: 'Gira el teléfono en todas direcciones.' },
      charging: {
        name: 'Carga',
        instruction: 'Conecta o desconecta el cargador en los primeros 30 segundos.',
      },
      headset: {
        name: 'Auriculares',
        instruction: 'Conecta unos auriculares de cable a su toma o al puerto USB.',
      },
      vibration: {
        name: 'Vibración',
        instruction:
          'Comprueba que el teléfono vibra. El modo silencio y el ahorro de batería pueden impedirlo.',
      },
      bluetooth: {
        name: 'Bluetooth',
        instruction: 'Se comprueba que la radio se enciende. Permítelo si Android lo pide.',
      },
      fingerprint: {
        name: 'Huella dactilar',
        instruction: 'Toca el lector con un dedo que desbloquee este teléfono. No uses el desbloqueo facial.',
      },
      volumeUp: { name: 'Subir volumen', instruction: 'Pulsa el botón de subir el volumen.' },
      volumeDown: { name: 'Bajar volumen', instruction: 'Pulsa el botón de bajar el volumen.' },
      nfc: {
        name: 'NFC',
        instruction: 'Acerca una tarjeta sin contacto a la parte trasera. No se lee su contenido.',
      },
    },
  },
  testReport: {
    title: 'Informe de pruebas',
    open: 'Ver informe',
    clear: 'Borrar todos los resultados',
    clearTitle: '¿Borrar todos los resultados?',
    clearMessage: 'Todas las pruebas vuelven a Sin probar. No se puede deshacer.',
  },
};
