import { pressButton } from '#dev/preview/interactions.js'

export async function enterDigits (digits) {
  for (const digit of digits) await pressButton(new RegExp(`^${digit}$`))
}

export async function submitPin (pin) {
  await enterDigits(pin)
  await pressButton('Submit PIN')
}
